import { render } from 'preact';

import '../common/tokens.css';
import { Projector } from './Projector';
import './stage.css';
import './scenes/scenes.css';
import './standings/standings.css';

render(<Projector linkToken={location.pathname.split('/')[2] ?? ''} />, document.body);
