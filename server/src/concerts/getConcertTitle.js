export function getConcertTitle(concert) {
  return concert.headliner?.title ?? concert.headlinerText ?? concert.eventName;
}
