import { z } from 'zod';
import type { CompanyView } from '../company';
import { takes } from './action';

export const accountActions = {
  'company.get': takes(z.strictObject({})).returns<CompanyView>(),
};
