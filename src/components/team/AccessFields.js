import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WORKER_ROLES } from '../../config/roles';
import { TRADES } from '../../config/tasks';
import { useSession } from '../../hooks/useSession';
import { useGetAccountQuery } from '../../store/api/accountApi';
import ChipField from '../common/ChipField';
import FormField from '../common/FormField';
import ListGroup from '../common/ListGroup';
import SwitchRow from '../common/SwitchRow';
import PropertiesField from './PropertiesField';

const GRANTABLE_ROLES = { pm: ['tech', 'vendor', 'sm', 'pm'], sm: ['tech', 'vendor', 'sm'] };

/** Returns whether the values of AccessFields give access to every property. */
export function grantsAllProperties({ role, all_properties: isAllPropertiesOn }) {
  return role === 'pm' && isAllPropertiesOn;
}

/** The fields `role`, `trades`, `all_properties` and `property_ids` of an invite or a member. */
export default function AccessFields({ form, properties, isInvite = false }) {
  const { t } = useTranslation();
  const { role: ownRole } = useSession();
  const { data: account } = useGetAccountQuery();
  const values = useWatch({ control: form.control });
  const { role } = values;
  const isWorker = WORKER_ROLES.includes(role);
  const canGrantAllProperties = role === 'pm' && account?.membership.property_ids.length === 0;
  // A member may keep properties that this user cannot see, so the server checks an edit.
  const needsProperty = isInvite && (role === 'pm' || (role === 'sm' && properties.length > 0));

  return (
    <>
      <FormField
        as={ChipField}
        form={form}
        name="role"
        label={t('team.access.role')}
        hint={t(`team.access.roleHints.${role}`)}
        options={GRANTABLE_ROLES[ownRole].map((value) => ({ value, label: t(`roles.${value}`) }))}
      />
      {isWorker && (
        <FormField
          as={ChipField}
          isMultiple
          form={form}
          name="trades"
          label={t('team.access.trades')}
          hint={t(`team.access.tradeHints.${role}`)}
          options={TRADES.map((value) => ({ value, label: t(`trades.${value}`) }))}
          rules={{ validate: (trades) => role !== 'vendor' || trades.length > 0 || t('errors.trade_required') }}
        />
      )}
      {canGrantAllProperties && (
        <ListGroup>
          <FormField
            as={SwitchRow}
            form={form}
            name="all_properties"
            title={t('common.allProperties')}
            subtitle={t('team.access.allPropertiesHint')}
          />
        </ListGroup>
      )}
      {!grantsAllProperties(values) && (role === 'pm' || properties.length > 0) && (
        <FormField
          as={PropertiesField}
          form={form}
          name="property_ids"
          properties={properties}
          hint={isWorker && t('team.access.workerPropertiesHint')}
          rules={{ validate: (ids) => !needsProperty || ids.length > 0 || t('errors.property_required') }}
        />
      )}
    </>
  );
}
