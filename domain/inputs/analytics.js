import * as z from 'zod';
import { PAGE_SIZE } from '../limits.js';
import { id } from './fields.js';

export const impressionsInput = z.object({ postIds: z.array(id).max(PAGE_SIZE.max) });
