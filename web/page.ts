// What any page that shows the app's components needs: fonts, icons, base styles and list scheduling.
import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { InteractionManager } from 'react-native';
import './page.css';

const FRAME_MS = 16;

// Without a deadline, react-native-web's lists render further rows in an idle callback,
// which a busy browser can delay for seconds. With one, they use a timer.
InteractionManager.setDeadline(FRAME_MS);

// Share as image embeds only fonts that a style sheet declares, so this can't be a FontFace object.
const iconStyle = document.head.appendChild(document.createElement('style'));
iconStyle.sheet?.insertRule(
  `@font-face { font-family: Ionicons; src: url("${iconFontUrl}"); font-display: block; }`,
);
