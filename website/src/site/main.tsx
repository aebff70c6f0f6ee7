import { render } from 'preact';

import '../common/tokens.css';
import './parts/forms.css';
import './results/results.css';
import { Site } from './Site';
import './site.css';

render(<Site path={location.pathname} />, document.body);
