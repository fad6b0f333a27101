import './withoutEval';

import { createRoot } from 'react-dom/client';
import { createApp } from '../App';
import './page';
import { webPlatform } from './platform';
import { createWebUpdates } from './platform/updates';

const updates = 'serviceWorker' in navigator ? createWebUpdates() : undefined;
const App = createApp({ ...webPlatform, updates });

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
