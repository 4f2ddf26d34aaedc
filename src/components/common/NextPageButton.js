import { useTranslation } from 'react-i18next';

import Button from './Button';

/** Loads the next page of an infinite `query`, if it has one. */
export default function NextPageButton({ query }) {
  const { t } = useTranslation();

  return (
    query.hasNextPage && (
      <Button
        variant="link"
        label={t('board.showMore')}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    )
  );
}
