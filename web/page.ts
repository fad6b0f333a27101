// What any page that shows the app's components needs: fonts, icons and base styles.
import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import './page.css';

const iconFont = new FontFace('Ionicons', `url(${iconFontUrl})`, {
  display: 'block',
});
document.fonts.add(iconFont);
