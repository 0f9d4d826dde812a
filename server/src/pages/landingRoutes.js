import { z } from 'zod';
import { POST_NOUNS } from '../activities/posts.js';
import { getConcert } from '../concerts/service.js';
import { idSchema } from '../http/schemas.js';
import { slugParamsSchema } from '../lists/shares/schemas.js';
import { getListBySlug } from '../lists/shares/service.js';
import { getLog } from '../logs/service.js';
import { getProfile } from '../profiles/service.js';
import {
  buildConcertPreview,
  buildListPreview,
  buildLogPreview,
  buildProfilePreview,
} from './previews.js';
import { renderPage } from './rendering.js';

const SIGNED_OUT_VIEWER = { id: null };
const NOUNS = { ...POST_NOUNS, user: 'profile' };
const ID_PARAMETER = { name: 'id', schema: idSchema };
const SLUG_PARAMETER = { name: 'slug', schema: slugParamsSchema.shape.slug };

const LINK_DEFINITIONS = [
  {
    type: 'list',
    parameter: SLUG_PARAMETER,
    getContent: getListBySlug,
    buildPreview: buildListPreview,
  },
  {
    type: 'log',
    parameter: ID_PARAMETER,
    getContent: getLog,
    buildPreview: buildLogPreview,
  },
  {
    type: 'concert',
    parameter: ID_PARAMETER,
    getContent: getConcert,
    buildPreview: buildConcertPreview,
  },
  {
    type: 'user',
    parameter: ID_PARAMETER,
    getContent: getProfile,
    buildPreview: buildProfilePreview,
  },
];

const NOTICE_BY_CODE = {
  followers_only: {
    state: 'is for followers',
    description: 'Open it in Earmark and follow its author to see it.',
  },
  private_content: {
    state: 'is private',
    description: 'Only the person who made it can see it.',
  },
  not_found: {
    status: 404,
    state: "isn't here",
    description: 'It may have been deleted, or the link may be incomplete.',
  },
};

function renderNotice({ status, state, description }, type, appUrl) {
  const title = `This ${NOUNS[type]} ${state}`;
  return { ...renderPage('notice', { title, description, appUrl }), status };
}

async function renderLandingPage(db, link, key) {
  const appUrl = `earmark://s/${link.type}/${encodeURIComponent(key)}`;
  if (!link.parameter.schema.safeParse(key).success) {
    return renderNotice(NOTICE_BY_CODE.not_found, link.type, appUrl);
  }
  try {
    const content = await link.getContent(db, SIGNED_OUT_VIEWER, key);
    return renderPage('preview', { ...link.buildPreview(content), appUrl });
  } catch (error) {
    const notice = NOTICE_BY_CODE[error.code];
    if (!notice) {
      throw error;
    }
    return renderNotice(notice, link.type, appUrl);
  }
}

export const landingRoutes = LINK_DEFINITIONS.map(link => ({
  method: 'get',
  path: `/s/${link.type}/:${link.parameter.name}`,
  summary: `Get the page that a browser shows for a link to a ${link.type}`,
  access: 'public',
  // The handler validates the parameter, so that a truncated link gets a page instead of JSON.
  params: z.object({ [link.parameter.name]: z.string() }),
  contentType: 'text/html',
  handler: ({ db, params }) =>
    renderLandingPage(db, link, params[link.parameter.name]),
}));
