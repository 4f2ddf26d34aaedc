import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { isDefect } from '../../config/walkChecklist';
import { useOwnerPhotos } from '../../hooks/useOwnerPhotos';
import { getItemLabel, getRoomLabel } from '../../utils/walkRooms';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import ScrollContent from '../common/ScrollContent';
import SectionHeader from '../common/SectionHeader';
import WalkFinding from './WalkFinding';
import WalkHistoryRow from './WalkHistoryRow';

/** A saved walk, by room. Items that are good and have no note or photo share one row. */
export default function WalkRecord({ walk, timeZone, onRefresh }) {
  const { t } = useTranslation();
  const photos = useOwnerPhotos(
    walk.id,
    walk.items.flatMap((item) => item.photos),
  );

  return (
    <ScrollContent onRefresh={onRefresh}>
      <ListGroup>
        <WalkHistoryRow walk={walk} timeZone={timeZone} />
      </ListGroup>
      {groupItemsByRoom(walk.items).map(({ room, findings, goodItems }) => (
        <Fragment key={room}>
          <SectionHeader title={getRoomLabel(t, room)} />
          <ListGroup>
            {findings.map((item, index) => (
              <WalkFinding
                key={index}
                item={item}
                photos={photos.filter(({ id }) => item.photo_ids.includes(id))}
                timeZone={timeZone}
              />
            ))}
            {goodItems.length > 0 && (
              <ListRow
                title={t('walk.goodCount', { count: goodItems.length })}
                subtitle={goodItems.map(({ item }) => getItemLabel(t, item)).join(' · ')}
                leading={<IconTile icon="checkmark" tone="green" />}
              />
            )}
          </ListGroup>
        </Fragment>
      ))}
    </ScrollContent>
  );
}

function groupItemsByRoom(items) {
  const isFinding = (item) => isDefect(item) || item.resident_damage || item.note !== '' || item.photo_ids.length > 0;
  return [...new Set(items.map(({ room }) => room))].map((room) => ({
    room,
    findings: items.filter((item) => item.room === room && isFinding(item)),
    goodItems: items.filter((item) => item.room === room && !isFinding(item)),
  }));
}
