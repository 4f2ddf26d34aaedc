import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useStoredWalkDrafts } from '../../hooks/useStoredWalkDrafts';
import { useWalks } from '../../hooks/useWalks';
import { isAccessError, translateError } from '../../utils/errors';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import WalkDraftList from './WalkDraftList';
import WalkHistoryRow from './WalkHistoryRow';

/** A turn's walks and its unfinished draft, with a heading, for a ScrollContent. Someone who cannot walk sees nothing. */
export default function WalkHistory({ turnId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, walks } = useWalks(turnId);
  const drafts = useStoredWalkDrafts().filter(({ unit }) => unit.turnId === turnId);
  const { currentData: data, error, isFetching } = query;

  if (isAccessError(error)) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('walk.history.title')} />
      {drafts.length > 0 && <WalkDraftList drafts={drafts} />}
      <ListGroup>
        {walks.map((walk) => (
          <WalkHistoryRow
            key={walk.id}
            walk={walk}
            timeZone={data?.time_zone}
            onPress={() => navigation.navigate('WalkDetail', { turnId, walkId: walk.id })}
          />
        ))}
        {data && walks.length === 0 && (
          <ListRow
            title={t('walk.history.empty')}
            subtitle={t('walk.history.emptyHint')}
            leading={<IconTile icon="walk" />}
          />
        )}
        {!data && isFetching && (
          <ListRow title={t('common.loading')} titleColor="secondaryText" leading={<ActivityIndicator aria-hidden />} />
        )}
        {!data && !isFetching && error && (
          <ListRow
            title={t('walk.history.loadFailed')}
            subtitle={translateError(t, error)}
            leading={<IconTile icon="cloud-offline-outline" tone="red" />}
            trailing={<IconButton icon="refresh" label={t('common.retry')} variant="filled" onPress={query.refetch} />}
          />
        )}
      </ListGroup>
    </>
  );
}
