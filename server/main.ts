import { fileURLToPath } from 'node:url';

import { serve } from './serve';

void serve(fileURLToPath(new URL('..', import.meta.url)));
