import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useTurnPunchItems } from '../../hooks/usePunchItems';
import { useTasksWithMutations } from '../../hooks/useTasksWithMutations';
import { useTurnExportActions } from '../../hooks/useTurnExportActions';
import { baseApi } from '../../store/api/baseApi';
import AuditTimeline from '../audit/AuditTimeline';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import MenuSheet from '../common/MenuSheet';
import QueryContent from '../common/QueryContent';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SegmentedControl from '../common/SegmentedControl';
import TurnPunchList from '../punch/TurnPunchList';
import WalkHistory from '../walk/WalkHistory';
import { listTurnActions } from './turnActions';
import TurnActionSheet from './TurnActionSheet';
import TurnAlerts from './TurnAlerts';
import TurnSummary from './TurnSummary';
import TurnTaskList from './TurnTaskList';
import WalkUnitButton from './WalkUnitButton';

/** The screen of a `turnQuery` that has data. */
export default function TurnDetail({ turnQuery }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const serverTurn = turnQuery.currentData;
  const turn = { ...serverTurn, tasks: useTasksWithMutations(serverTurn.tasks, serverTurn.requestedAt) };
  const openPunchItemCount = useTurnPunchItems(serverTurn).filter((item) => !item.done).length;
  const exportActions = useTurnExportActions(turn);
  const [tab, setTab] = useState('tasks');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [sheet, setSheet] = useState(null);

  const title = t('turn.title', { number: turn.unit_number, property: turn.property_name });
  const openSheet = (name, props) => setSheet({ name, ...props });
  const historyAction = {
    label: t('turn.actions.history'),
    icon: 'time',
    onPress: () => navigation.navigate('UnitHistory', { unitId: turn.unit_id, unitNumber: turn.unit_number }),
  };
  const tabOptions = [
    { value: 'tasks', label: t('turn.tabs.tasks') },
    { value: 'punch', label: t('turn.tabs.punch', { count: openPunchItemCount }) },
    { value: 'walks', label: t('turn.tabs.walks') },
    { value: 'activity', label: t('turn.tabs.activity') },
  ];

  /** The tag also refetches the open tab's data. */
  function refreshTurn() {
    dispatch(baseApi.util.invalidateTags([{ type: 'Turn', id: turn.id }]));
    return turnQuery.refetch();
  }

  return (
    <Screen
      title={title}
      actions={[{ icon: 'ellipsis-horizontal', label: t('turn.actions.title'), onPress: () => setIsMenuOpen(true) }]}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label={t('turn.addNote')}
            onPress={() => openSheet('note')}
          />
          <WalkUnitButton turn={turn} />
        </ButtonRow>
      }
    >
      <QueryContent query={turnQuery}>
        {() => (
          <ScrollContent onRefresh={refreshTurn}>
            <TurnSummary turn={turn} onOpenSheet={openSheet} />
            <TurnAlerts turn={turn} onOpenSheet={openSheet} />
            <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
            {tab === 'tasks' && <TurnTaskList turn={turn} onOpenSheet={openSheet} />}
            {tab === 'punch' && <TurnPunchList turn={serverTurn} />}
            {tab === 'walks' && <WalkHistory turnId={turn.id} />}
            {tab === 'activity' && <AuditTimeline turn={turn} />}
          </ScrollContent>
        )}
      </QueryContent>
      {isMenuOpen && (
        <MenuSheet
          title={t('turn.actions.title')}
          subtitle={title}
          actions={listTurnActions(turn, t, openSheet, [historyAction, ...exportActions])}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {sheet && <TurnActionSheet {...sheet} turn={turn} subtitle={title} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
