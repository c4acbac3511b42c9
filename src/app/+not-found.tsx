import type { ReactElement } from 'react';

import { NotFoundScreen } from '../phone/common/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen subject="route" />;
}
