import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';

import { useWalks } from '../../hooks/useWalks';
import { readDraft } from '../../store/drafts';
import { isAccessError, translateError } from '../../utils/errors';
import { getProgress, getWalkDraftKey } from '../../utils/walkDraft';
import IconButton from '../common/IconButton';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import WalkHistoryRow from './WalkHistoryRow';

/** A turn's walks and its unfinished draft, with a heading, for a ScrollContent. Someone who cannot walk sees nothing. */
export default function WalkHistory({ turnId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { query, walks } = useWalks(turnId);
  const [draft, setDraft] = useState(null);
  const { currentData: data, error, isFetching } = query;

  useFocusEffect(
    useCallback(() => {
      dispatch(readDraft(getWalkDraftKey(turnId))).then(setDraft);
    }, [dispatch, turnId]),
  );

  if (isAccessError(error)) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('walk.history.title')} />
      <ListGroup>
        {draft && (
          <ListRow
            title={t('walk.history.resume')}
            subtitle={`${t(`walk.titles.${draft.kind}`)} · ${t('walk.progress', getProgress(draft))}`}
            leading={<IconTile icon="play" tone="blue" />}
            onPress={() => navigation.navigate('Walk', draft.unit)}
          />
        )}
        {walks.map((walk) => (
          <WalkHistoryRow
            key={walk.id}
            walk={walk}
            timeZone={data?.time_zone}
            onPress={() => navigation.navigate('WalkDetail', { turnId, walkId: walk.id })}
          />
        ))}
        {data && !draft && walks.length === 0 && (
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
