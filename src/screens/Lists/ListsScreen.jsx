import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabScreen } from '../../components/layout/TabScreen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { Button } from '../../components/ui/Button';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { Text } from '../../components/ui/Text';
import { OwnLists } from './OwnLists';
import { SharedLists } from './SharedLists';

const TAB_OPTIONS = [
  { value: 'own', label: 'Mine' },
  { value: 'shared', label: 'Shared with me' },
];

export function ListsScreen({ navigation }) {
  const [tab, setTab] = useState('own');

  function openNewList() {
    setTab('own');
    navigation.push('NewList');
  }

  const header = (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="pageTitle">
          Your lists
        </Text>
        <Button isCompact icon={Plus} label="New list" onPress={openNewList} />
      </View>
      <ChipTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />
    </>
  );
  return (
    <TabScreen actions={<NotificationBell />}>
      {tab === 'own' ? (
        <OwnLists header={header} onNewList={openNewList} />
      ) : (
        <SharedLists header={header} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
