// What any page that shows the app's components needs: fonts, icons and base styles.
import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import './page.css';

// Share as image embeds only fonts that a style sheet declares, so this can't be a FontFace object.
const iconStyle = document.head.appendChild(document.createElement('style'));
iconStyle.sheet?.insertRule(
  `@font-face { font-family: Ionicons; src: url("${iconFontUrl}"); font-display: block; }`,
);
