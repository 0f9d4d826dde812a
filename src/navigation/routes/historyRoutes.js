import { DiaryScreen } from '../../screens/Diary/DiaryScreen';
import { ListFromRatingsScreen } from '../../screens/ListFromRatings/ListFromRatingsScreen';
import { OnRepeatScreen } from '../../screens/OnRepeat/OnRepeatScreen';
import { OnThisDayScreen } from '../../screens/OnThisDay/OnThisDayScreen';
import { RatingsScreen } from '../../screens/Ratings/RatingsScreen';
import { StatsScreen } from '../../screens/Stats/StatsScreen';
import { UserDiaryScreen } from '../../screens/UserDiary/UserDiaryScreen';
import { defineEditorRoute } from '../defineEditorRoute';

export const historyRoutes = [
  { name: 'Diary', component: DiaryScreen },
  { name: 'UserDiary', component: UserDiaryScreen },
  { name: 'Ratings', component: RatingsScreen },
  defineEditorRoute('ListFromRatings', ListFromRatingsScreen),
  { name: 'Stats', component: StatsScreen },
  { name: 'OnRepeat', component: OnRepeatScreen },
  { name: 'OnThisDay', component: OnThisDayScreen },
];
