import { dashboardOf, dayOf, daysOfMonth, fields, monthOf, refuse, reportOf } from '@repair-shop/core';
import * as z from 'zod';
import { route, SHOP, type Route } from '../http/route';
import { readTallies } from '../store/tallies';

export const figureRoutes: Route[] = [
  route({
    summary: "Today's counts, and for owners today's and this month's money",
    method: 'GET',
    path: `${SHOP}/dashboard`,
    access: 'member',
    async handle({ database, caller: { shopId, role, timeZone }, now }) {
      const today = dayOf(now, timeZone);
      return dashboardOf(await readTallies(database.direct, shopId, role, [today, monthOf(today)]), today, role);
    },
  }),
  route({
    summary: 'Revenue, cost, expenses and profit of a day or a month',
    method: 'GET',
    path: `${SHOP}/reports`,
    access: 'owner',
    query: z.object({ day: fields.day.optional(), month: fields.month.optional() }),
    async handle({ database, caller: { shopId, role }, query: { day, month } }) {
      if (day && month) refuse('unknown_field', 'month');
      const period = day ?? month ?? refuse('required', 'day');
      return reportOf(
        await readTallies(database.direct, shopId, role, [period, ...(month ? daysOfMonth(month) : [])]),
        period,
      );
    },
  }),
];
