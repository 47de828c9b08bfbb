import type { checklistRoutes } from '@lanyard/core/api/checklist';
import type { Handlers } from '../../platform/http/handlers';

export const checklistHandlers: Handlers<typeof checklistRoutes> = {};
