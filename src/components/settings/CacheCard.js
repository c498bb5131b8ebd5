import { useState } from 'react';
import { useCache } from '../../hooks/settings/useCache.js';
import { formatBytes, formatCount } from '../../utils/format.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import Progress from '../common/Progress.js';
import Wrap from '../common/Wrap.js';
import ClearCacheSheet from './ClearCacheSheet.js';
import Figures from './Figures.js';

const figuresOf = ({ bytes, rows }) => ({
  'Nominations and photos': formatBytes(bytes),
  ...(rows && {
    Comparisons: formatCount(rows.comparisons),
    Identifications: formatCount(rows.identifications),
    'Saved guides': formatCount(rows.guides),
  }),
});

export default function CacheCard() {
  const { measuring, clearing } = useCache();
  const [isAsking, setIsAsking] = useState(false);
  const [freedBytes, setFreedBytes] = useState(0);
  const cache = measuring.data;
  const error = clearing.error ?? measuring.error;

  function clear(choice) {
    setIsAsking(false);
    setFreedBytes(cache.bytes);
    clearing.mutate(choice);
  }

  return (
    <Card title="Cache">
      {measuring.isPending && <Progress label="Measuring the cache" />}
      {cache && <Figures figures={figuresOf(cache)} testID="cache-contents" />}
      <Wrap>
        <Button
          label="Clear cache"
          variant="outlined"
          busy={clearing.isPending}
          disabled={!cache}
          onPress={() => setIsAsking(true)}
          testID="clear-cache"
        />
      </Wrap>
      {clearing.isSuccess && (
        <Notice tone="success" title="Cache cleared" detail={`${formatBytes(freedBytes)} freed.`} />
      )}
      {error && <Notice tone="danger" title="Part of the cache remains" detail={error.message} />}
      {isAsking && cache && (
        <ClearCacheSheet cache={cache} onClear={clear} onClose={() => setIsAsking(false)} />
      )}
    </Card>
  );
}
