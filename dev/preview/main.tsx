import './phoneBehaviour';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { App } from '../../mobile/App';
import { createBrowserDevice } from './device';

const apiUrl = `${location.origin}/api`;
const rightToLeft = { dir: 'rtl', lang: 'fa', style: { flex: 1 } };
const root = document.getElementById('root');

if (root) {
  createRoot(root).render(
    <View {...rightToLeft}>
      <App device={createBrowserDevice(apiUrl)} apiUrl={apiUrl} />
    </View>,
  );
}
