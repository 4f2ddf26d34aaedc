import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import ColumnsSheet, { getColumnName } from './ColumnsSheet';
import ImportedUnitRow from './ImportedUnitRow';
import RowsSheet from './RowsSheet';

/** The columns and the units that were read from the file. */
export default function FileDetails({ preview, onChooseColumns }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const usedColumns = preview.columns.filter(({ index }) => index !== null);

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('import.columns.title')}
          subtitle={usedColumns.map(({ index }) => getColumnName(t, preview.headers, index)).join(' · ')}
          leading={<IconTile icon="grid" />}
          onPress={() => setSheetName('columns')}
        />
        {preview.rows.length > 0 && (
          <ListRow
            title={t('import.units.title')}
            subtitle={t('import.units.hint')}
            leading={<IconTile icon="home" />}
            onPress={() => setSheetName('units')}
          />
        )}
      </ListGroup>
      {sheetName === 'columns' && <ColumnsSheet preview={preview} onChoose={onChooseColumns} onClose={closeSheet} />}
      {sheetName === 'units' && (
        <RowsSheet
          title={t('import.units.title')}
          items={preview.rows}
          totalCount={preview.unit_count}
          renderItem={({ item }) => <ImportedUnitRow row={item} showsProperty={preview.groups.length > 1} />}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
