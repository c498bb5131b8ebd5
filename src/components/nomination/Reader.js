import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/Reader_styles.js';
import AppText from '../common/AppText.js';
import OriginalLink from './OriginalLink.js';
import Pager from './Pager.js';
import ReaderPage from './ReaderPage.js';
import SectionJumps from './SectionJumps.js';

function SourceNote({ fileUrl, page }) {
  return (
    <View style={styles.source}>
      <AppText variant="caption" color="muted" style={styles.sourceText}>
        This text was read from the file by machine, and may hold errors.
        {page ? '' : ' It came with no page breaks, so its parts are not the original’s pages.'}
      </AppText>
      <OriginalLink
        label={page ? `Open page ${page} of the original` : 'Open the original'}
        url={page ? `${fileUrl}#page=${page}` : fileUrl}
      />
    </View>
  );
}

SourceNote.propTypes = { fileUrl: PropTypes.string.isRequired, page: PropTypes.number };

/** The page in view over the bar that turns it. `notice` heads the page; `status` sits on the bar. */
export default function Reader({ nomination, reader, notice, status }) {
  const { sections, fileUrl, hasPageNumbers } = nomination;
  const { lines, highlights, target, pageCount, goTo } = reader;
  const isStartingPage = [1, sections.significance?.page].includes(target.page);
  return (
    <>
      <View style={styles.page}>
        {lines && (
          <ReaderPage
            key={target.page}
            lines={lines}
            highlights={highlights}
            target={target}
            header={
              <>
                {notice}
                {isStartingPage && <SectionJumps sections={sections} onJump={goTo} />}
              </>
            }
            footer={<SourceNote fileUrl={fileUrl} page={hasPageNumbers ? target.page : null} />}
          />
        )}
      </View>
      <Pager
        unit={hasPageNumbers ? 'Page' : 'Part'}
        page={target.page}
        pageCount={pageCount}
        sections={sections}
        onGo={goTo}
      >
        {status}
      </Pager>
    </>
  );
}

Reader.propTypes = {
  nomination: PropTypes.object.isRequired,
  reader: PropTypes.object.isRequired,
  notice: PropTypes.node,
  status: PropTypes.node,
};
