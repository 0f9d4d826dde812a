import { formatCount, joinDetails } from '../../lib/format';
import { CoverRail, CoverTile } from '../catalog/CoverRail';
import { Section } from '../layout/Section';

/** A Section with the covers of the item `summaries`. Renders nothing without any. */
export function TopItemsSection({ summaries, ...sectionProps }) {
  if (summaries.length === 0) {
    return null;
  }
  return (
    <Section {...sectionProps}>
      <CoverRail>
        {summaries.map(({ item, playCount, rating }) => (
          <CoverTile
            key={item.id}
            item={item}
            caption={joinDetails(
              formatCount(playCount, 'log'),
              rating && `${rating}/10`,
            )}
          />
        ))}
      </CoverRail>
    </Section>
  );
}
