import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import AddPunchItemSheet from './AddPunchItemSheet';
import PunchItemRow from './PunchItemRow';
import PunchItemSheet from './PunchItemSheet';

/**
 * The punch list section of `source`, a turn or a task, for a ScrollContent. `actions` come from
 * usePunchActions. `getRowProps(item)` may add props to a PunchItemRow.
 */
export default function PunchList({ source, items, actions, requestedAt, isReadOnly, canAdd, getRowProps }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [openItemId, setOpenItemId] = useState(null);
  const capture = usePhotoCapture(`punch/${source.id}`, actions.attachPhotos);
  const openItem = items.find(({ id }) => id === openItemId);
  const progress = { doneCount: items.filter(({ done }) => done).length, itemCount: items.length };

  return (
    <>
      <SectionHeader
        title={t('punch.title')}
        trailing={items.length > 0 && <AppText variant="metadata">{t('punch.progress', progress)}</AppText>}
      />
      <ListGroup>
        {items.length === 0 && (
          <ListRow
            title={t('punch.empty')}
            subtitle={canAdd && t('punch.emptyHint')}
            leading={<IconTile icon="checkbox-outline" />}
          />
        )}
        {items.map((item) => (
          <PunchItemRow
            key={item.id}
            item={item}
            requestedAt={requestedAt}
            isReadOnly={isReadOnly}
            onToggle={actions.toggleItem}
            onOpen={({ id }) => setOpenItemId(id)}
            {...getRowProps?.(item)}
          />
        ))}
      </ListGroup>
      {canAdd && <Button variant="tinted" icon="add" label={t('punch.add')} onPress={() => setIsAdding(true)} />}
      {isAdding && <AddPunchItemSheet source={source} actions={actions} onClose={() => setIsAdding(false)} />}
      {openItem && (
        <PunchItemSheet
          source={source}
          item={openItem}
          requestedAt={requestedAt}
          actions={actions}
          capture={capture}
          isReadOnly={isReadOnly}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </>
  );
}
