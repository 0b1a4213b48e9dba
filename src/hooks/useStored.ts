import {useEffect, useState} from 'react';

import {useAppSelector} from '@/store/hooks';
import {describeError} from '@/translations/format';

/** Reads from storage with a memoised `load`, and again after each edit or when `version` changes. */
export const useStored = <Value>(
  load: () => Promise<Value>,
  version?: unknown,
) => {
  const revision = useAppSelector(state => state.catalogue.revision);
  const [state, setState] = useState<{value?: Value; error?: string}>({});

  useEffect(() => {
    let wanted = true;
    load().then(
      value => wanted && setState({value}),
      error => wanted && setState({error: describeError(error)}),
    );
    return () => void (wanted = false);
  }, [load, revision, version]);

  return state;
};
