import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import PropertyChoiceSheet from './PropertyChoiceSheet';

/** Shows and changes the property that receives each group of units. */
export default function PropertySection({ groups, onChoose }) {
  const { t } = useTranslation();
  const [openGroup, setOpenGroup] = useState(null);

  return (
    <>
      <SectionHeader title={t('import.properties.title', { count: groups.length })} />
      <ListGroup>
        {groups.map((group) => (
          <ListRow
            key={group.name}
            title={group.property_name || t('import.properties.choose')}
            titleColor={group.property_name ? 'text' : 'amber'}
            subtitle={describeGroup(t, group)}
            leading={
              <IconTile icon={group.property_id ? 'business' : 'add'} tone={group.property_name ? 'blue' : 'amber'} />
            }
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </ListGroup>
      {openGroup && <PropertyChoiceSheet group={openGroup} onChoose={onChoose} onClose={() => setOpenGroup(null)} />}
    </>
  );
}

function describeGroup(t, group) {
  const hasOtherName = group.name && group.name.toLowerCase() !== group.property_name.toLowerCase();
  const facts = [
    group.property_name && (group.property_id ? t('import.properties.existing') : t('import.properties.new')),
    t('properties.unitCount', { count: group.unit_count }),
    hasOtherName && t('import.properties.nameInFile', { name: group.name }),
  ];
  return facts.filter(Boolean).join(' · ');
}
