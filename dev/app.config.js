import { readFileSync } from 'node:fs';

const { expo } = JSON.parse(readFileSync('../mobile/app.json', 'utf8'));

export default { ...expo, name: 'Lanyard Dev', slug: 'lanyard-dev' };
