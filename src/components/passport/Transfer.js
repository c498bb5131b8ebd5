import PropTypes from 'prop-types';
import { useLists } from '../../hooks/lists/useLists.js';
import { useExportPassport, useImportPassport } from '../../hooks/passport/useTransfer.js';
import { useStyles } from '../../styles/Passport_styles.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';
import ImportReport from './ImportReport.js';
import Replaced from './Replaced.js';

/** Export and import, what came of the last one, and what imports have replaced. */
export default function Transfer({ hasVisits }) {
  const styles = useStyles();
  const { lists } = useLists();
  const canExport = hasVisits || lists?.some(({ stops }) => stops.length > 0);
  const exporting = useExportPassport();
  const importing = useImportPassport();
  const run = (wanted, other) => () => {
    if (other.error) other.reset();
    wanted.mutate();
  };
  return (
    <>
      <Wrap>
        <Button
          label="Export"
          icon="share-outline"
          variant="outlined"
          style={styles.grow}
          disabled={!canExport || importing.isPending}
          busy={exporting.isPending}
          onPress={run(exporting, importing)}
          testID="export-passport"
        />
        <Button
          label="Import"
          icon="download-outline"
          variant="outlined"
          style={styles.grow}
          busy={importing.isPending}
          onPress={run(importing, exporting)}
          testID="import-passport"
        />
      </Wrap>
      {importing.data && <ImportReport key={importing.submittedAt} report={importing.data} />}
      {importing.error && (
        <Notice tone="danger" title="Nothing was imported" detail={importing.error.message} />
      )}
      {exporting.error && (
        <Notice tone="danger" title="Nothing was exported" detail={exporting.error.message} />
      )}
      <Replaced key={`since ${importing.submittedAt}`} />
    </>
  );
}

Transfer.propTypes = { hasVisits: PropTypes.bool.isRequired };
