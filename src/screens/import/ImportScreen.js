import ImportResultStep from '../../components/import/ImportResultStep';
import ImportReviewStep from '../../components/import/ImportReviewStep';
import ImportSourceStep from '../../components/import/ImportSourceStep';
import { useImport } from '../../components/import/useImport';

/** The optional param `propertyId` receives the units of a file that names no property. */
export default function ImportScreen({ route }) {
  const importFlow = useImport(route.params?.propertyId);

  if (importFlow.result) {
    return <ImportResultStep result={importFlow.result} />;
  }
  return importFlow.preview ? (
    <ImportReviewStep importFlow={importFlow} />
  ) : (
    <ImportSourceStep importFlow={importFlow} />
  );
}
