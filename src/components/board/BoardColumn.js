import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CLOSED_STAGES } from '../../config/turns';
import { useFormatter } from '../../hooks/useFormatter';
import { radii, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import CardList from '../common/CardList';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import NextPageButton from '../common/NextPageButton';
import SectionHeader from '../common/SectionHeader';
import TurnCard from './TurnCard';

/** Columns are one gutter apart, so the previous column ends exactly at the screen's edge. */
export const COLUMN_PADDING = spacing.gutter / 2;

const DRAW_DISTANCE = 250;

/** `column` is one of useBoardColumns. Unless it `isInView`, it mounts after the first frame, with only its top cards. */
function BoardColumn({ column, width, isInView, onRefresh }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDollars } = useFormatter();
  const isFirstFrame = useDeferredValue(false, true);
  const { stage, paging } = column;
  const stageName = t(`stages.${stage}`);
  const lossLabel = CLOSED_STAGES.includes(stage) ? t('board.lost') : t('board.lostSoFar');

  if (isFirstFrame && !isInView) {
    return <View style={{ width }} />;
  }
  return (
    <View role="group" aria-label={stageName} style={{ width }}>
      <CardList
        data={column.turns}
        renderItem={renderCard}
        drawDistance={isInView ? DRAW_DISTANCE : 0}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
        onRefresh={onRefresh}
        onEndReached={() => paging.hasNextPage && paging.fetchNextPage()}
        ListHeaderComponent={
          <SectionHeader
            title={`${stageName} · ${column.turn_count}`}
            trailing={
              column.vacancy_loss_cents > 0 && (
                <AppText variant="metadata">{`${formatDollars(column.vacancy_loss_cents)} ${lossLabel}`}</AppText>
              )
            }
          />
        }
        ListEmptyComponent={
          column.turn_count > 0 ? null : (
            <View style={[styles.emptyColumn, { borderColor: colors.border }]}>
              <AppText color="secondaryText">{t('board.emptyColumn')}</AppText>
            </View>
          )
        }
        ListFooterComponent={<NextPageButton query={paging} />}
      />
    </View>
  );
}

export default memo(BoardColumn);

function renderCard({ item }) {
  return <TurnCard turn={item} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: COLUMN_PADDING, paddingTop: 8, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyColumn: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 40,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
});
