import { registerRootComponent } from 'expo';
import App from './App';
import { platform } from './src/native/platform';

registerRootComponent(() => <App platform={platform} />);
