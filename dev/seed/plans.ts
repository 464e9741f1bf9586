import type { CompanyPlan } from './company';

const domain = 'pbx.offhook.test';

export const NORTHLINE: CompanyPlan = {
  id: 'northline',
  name: 'Northline Furniture',
  domain,
  staff: {
    vera: { displayName: 'Vera Orlova', extension: '100', role: 'supervisor' },
    anna: { displayName: 'Anna Sokolova', extension: '101', reportsTo: 'vera' },
    boris: { displayName: 'Boris Lebedev', extension: '102', reportsTo: 'vera' },
    dina: { displayName: 'Dina Karimova', extension: '103', reportsTo: 'vera' },
    egor: { displayName: 'Egor Volkov', extension: '104' },
  },
};

/** A second company, to see that nothing of the first shows through. */
export const HARBOR: CompanyPlan = {
  id: 'harbor',
  name: 'Harbor Logistics',
  domain,
  staff: {
    lena: { displayName: 'Lena Markova', extension: '200', role: 'supervisor' },
    timur: { displayName: 'Timur Aliev', extension: '201', reportsTo: 'lena' },
  },
};
