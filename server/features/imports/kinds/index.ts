import type { ImportKind } from '@lanyard/core/rules/imports';
import type { Importer } from '../importer';
import { entitlements } from './entitlements';
import { holidays } from './holidays';
import { people } from './people';
import { sites } from './sites';

export const IMPORTERS: Record<ImportKind, Importer> = { sites, people, entitlements, holidays };
