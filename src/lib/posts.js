/** The user's word for each post type. */
export const POST_NOUNS = { log: 'log', concert: 'show', list: 'list' };
