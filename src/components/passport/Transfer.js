import PropTypes from 'prop-types';
import { useExportPassport, useImportPassport } from '../../hooks/passport/usePassport.js';
import { useStyles } from '../../styles/Passport_styles.js';
import { countOf } from '../../utils/format.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';

function describeImport({ added, merged }) {
  if (added + merged === 0) return 'Everything in this file is already in your passport.';
  const parts = [
    added > 0 && `${countOf(added, 'visit')} added.`,
    merged > 0 && `${countOf(merged, 'visit')} merged, with every takeaway kept.`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** Export and import, and what came of the last one. */
export default function Transfer({ canExport }) {
  const styles = useStyles();
  const exporting = useExportPassport();
  const importing = useImportPassport();
  const run = (wanted, other) => () => {
    other.reset();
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
      {importing.data && (
        <Notice tone="success" title="Import finished" detail={describeImport(importing.data)} />
      )}
      {importing.error && (
        <Notice tone="danger" title="Nothing was imported" detail={importing.error.message} />
      )}
      {exporting.error && (
        <Notice tone="danger" title="Nothing was exported" detail={exporting.error.message} />
      )}
    </>
  );
}

Transfer.propTypes = { canExport: PropTypes.bool.isRequired };
