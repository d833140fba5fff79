import { useEffect, useState } from 'react';

import { AppModel } from '../lib/appModel';
import type { Services, Unsubscribe } from '../lib/services';

/** Returns null until the stored data is loaded. The model runs until the component unmounts. */
export function useStartedModel(services: Services): AppModel | null {
  const [startedModel, setStartedModel] = useState<AppModel | null>(null);

  useEffect(() => {
    const model = new AppModel(services);
    let isMounted = true;
    let stop: Unsubscribe | undefined;
    void model.load().then(() => {
      if (!isMounted) return;
      stop = model.start();
      setStartedModel(model);
    });
    return () => {
      isMounted = false;
      stop?.();
    };
  }, [services]);

  return startedModel;
}
