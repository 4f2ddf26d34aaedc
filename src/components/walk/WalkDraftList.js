import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getProgress } from '../../utils/walkDraft';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

/** Resumes any of `drafts`, also one whose task has gone to someone else. */
export default function WalkDraftList({ drafts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      {drafts.map((draft) => (
        <ListRow
          key={draft.id}
          title={t('walk.history.resume')}
          subtitle={`${t('common.unit', { number: draft.unit.unitNumber })} · ${t('walk.progress', getProgress(draft))}`}
          leading={<IconTile icon="walk" tone="blue" />}
          onPress={() => navigation.navigate('Walk', draft.unit)}
        />
      ))}
    </ListGroup>
  );
}
