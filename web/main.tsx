import './withoutEval';

import { createRoot } from 'react-dom/client';
import { createApp } from '../App';
import './page';
import { webPlatform } from './platform';

const App = createApp(webPlatform);

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
