import PropTypes from 'prop-types';
import { useState } from 'react';
import { describeImport, describeLosses } from '../../domain/passport/importReport.js';
import { useRestoring } from '../../hooks/passport/useTransfer.js';
import { useStyles } from '../../styles/Passport_styles.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import RestoreSheet from './RestoreSheet.js';

const LOSSES = {
  notTaken: { title: 'Not taken from the file', why: 'different, or deleted, on this phone' },
  replaced: { title: 'Replaced by the file', why: 'changed or deleted later in the file' },
};

function Losses({ name, losses }) {
  const styles = useStyles();
  const restoring = useRestoring();
  const [isOpen, setIsOpen] = useState(false);
  const { title, why } = LOSSES[name];
  const left = losses.filter((loss) => !restoring.restored.has(loss));
  return (
    <>
      {left.length > 0 ? (
        <Notice title={title} detail={describeLosses(left, why)}>
          <Button
            label="Review and restore"
            variant="plain"
            style={styles.start}
            onPress={() => setIsOpen(true)}
            testID={`review-${name}`}
          />
        </Notice>
      ) : (
        <Notice tone="success" title="Restored" detail={describeLosses(losses, 'restored')} />
      )}
      {isOpen && (
        <RestoreSheet
          title={title}
          losses={losses}
          left={left}
          restoring={restoring}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

Losses.propTypes = {
  name: PropTypes.oneOf(Object.keys(LOSSES)).isRequired,
  losses: PropTypes.array.isRequired,
};

/** What an import did, what it did not take, and what it replaced. */
export default function ImportReport({ report }) {
  return (
    <>
      <Notice tone="success" title="Import finished" detail={describeImport(report)} />
      {Object.keys(LOSSES)
        .filter((name) => report[name].length > 0)
        .map((name) => (
          <Losses key={name} name={name} losses={report[name]} />
        ))}
    </>
  );
}

ImportReport.propTypes = { report: PropTypes.object.isRequired };
