import { execSync } from 'node:child_process';
import './public-files.mjs';

execSync('expo export --platform web', { stdio: 'inherit' });
