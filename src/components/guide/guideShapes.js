import PropTypes from 'prop-types';
import { CLAIM_KINDS, VIEW_IDS } from '../../domain/guide/guideViews.js';

export const viewShape = PropTypes.oneOf(VIEW_IDS);

export const citationShape = PropTypes.shape({
  number: PropTypes.number.isRequired,
  title: PropTypes.string.isRequired,
  url: PropTypes.string.isRequired,
});

export const quoteShape = PropTypes.shape({
  text: PropTypes.string.isRequired,
  sourceId: PropTypes.string.isRequired,
  page: PropTypes.number,
});

export const claimShape = PropTypes.shape({
  text: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(CLAIM_KINDS).isRequired,
  isConfirmed: PropTypes.bool,
  sourceIds: PropTypes.arrayOf(PropTypes.string).isRequired,
  quotes: PropTypes.arrayOf(quoteShape).isRequired,
});

export const reportShape = PropTypes.shape({
  claims: PropTypes.arrayOf(claimShape).isRequired,
  citations: PropTypes.array.isRequired,
  dropped: PropTypes.number.isRequired,
  read: PropTypes.object.isRequired,
});

export const jobShape = PropTypes.shape({
  progress: PropTypes.shape({
    label: PropTypes.string.isRequired,
    fraction: PropTypes.number,
    sentAt: PropTypes.number,
    question: PropTypes.shape({
      title: PropTypes.string.isRequired,
      detail: PropTypes.string.isRequired,
      choices: PropTypes.array.isRequired,
      answer: PropTypes.func.isRequired,
    }),
  }).isRequired,
  cancel: PropTypes.func.isRequired,
});
