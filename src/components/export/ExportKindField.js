import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import Field from '../common/Field';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import OptionRow from '../common/OptionRow';

const KIND_ICONS = {
  turns: 'albums',
  tasks: 'hammer',
  punch_items: 'checkbox',
  walks: 'walk',
  audit_entries: 'time',
  units: 'home',
};

/** Chooses one of `kinds`. A worker's descriptions say that the export holds only their own work. */
export default function ExportKindField({ kinds, value, onChange }) {
  const { t } = useTranslation();
  const audience = useSession().isManager ? 'manager' : 'worker';

  return (
    <Field label={t('export.kind')}>
      <View role="radiogroup" aria-label={t('export.kind')}>
        <ListGroup>
          {kinds.map((kind) => (
            <OptionRow
              key={kind}
              title={t(`export.kinds.${kind}`)}
              subtitle={t(`export.contents.${audience}.${kind}`)}
              leading={<IconTile icon={KIND_ICONS[kind]} tone={kind === value ? 'blue' : 'neutral'} />}
              isSelected={kind === value}
              onPress={() => onChange(kind)}
            />
          ))}
        </ListGroup>
      </View>
    </Field>
  );
}
