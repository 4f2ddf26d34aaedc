import NoAccessState from './NoAccessState';
import QueryContent from './QueryContent';
import Screen from './Screen';

/** Replaces a record's screen while `query` loads, or when its result lacks that record. */
export default function MissingRecordScreen({ title, query, isModal = true }) {
  return (
    <Screen isModal={isModal} title={title}>
      <QueryContent query={query} skeletonShape="rows">
        {() => <NoAccessState />}
      </QueryContent>
    </Screen>
  );
}
