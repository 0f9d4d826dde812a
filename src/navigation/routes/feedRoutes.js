import { CommentsScreen } from '../../screens/Comments/CommentsScreen';
import { FriendReviewsScreen } from '../../screens/FriendReviews/FriendReviewsScreen';
import { LikesScreen } from '../../screens/Likes/LikesScreen';
import { ListenLaterScreen } from '../../screens/ListenLater/ListenLaterScreen';

export const feedRoutes = [
  { name: 'Comments', component: CommentsScreen },
  { name: 'FriendReviews', component: FriendReviewsScreen },
  { name: 'Likes', component: LikesScreen },
  { name: 'ListenLater', component: ListenLaterScreen },
];
