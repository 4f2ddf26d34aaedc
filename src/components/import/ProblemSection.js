import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListGroup from '../common/ListGroup';
import SectionHeader from '../common/SectionHeader';
import ProblemRow from './ProblemRow';
import RowsSheet from './RowsSheet';

const INLINE_PROBLEM_COUNT = 4;

export default function ProblemSection({ problems, problemCount }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('import.problemCount', { count: problemCount });
  const showAllAction = { label: t('import.showAll'), onPress: () => setIsOpen(true) };

  return (
    <>
      <SectionHeader title={title} action={problemCount > INLINE_PROBLEM_COUNT ? showAllAction : null} />
      <ListGroup>
        {problems.slice(0, INLINE_PROBLEM_COUNT).map((problem, index) => (
          <ProblemRow key={index} problem={problem} />
        ))}
      </ListGroup>
      {isOpen && (
        <RowsSheet
          title={title}
          items={problems}
          totalCount={problemCount}
          renderItem={({ item }) => <ProblemRow problem={item} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
