import { useTranslation } from 'react-i18next';

import { translateError } from '../../utils/errors';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

export default function PlanError({ error, onRetry }) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        title={t('planning.planFailed')}
        titleColor="red"
        subtitle={translateError(t, error)}
        trailing={<Button variant="tinted" label={t('common.retry')} onPress={onRetry} />}
      />
    </ListGroup>
  );
}
