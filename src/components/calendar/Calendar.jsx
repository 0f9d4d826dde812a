import { useState } from 'react';
import { listMonths, listYearsUntil } from '../../lib/calendar';
import {
  formatDate,
  getDateMonth,
  getDateYear,
  getToday,
} from '../../lib/dates';
import { MonthView } from './MonthView';
import { OptionGrid } from './OptionGrid';

/** Picks a YYYY-MM-DD date. Picking a year opens its months, so any date takes at most four taps. */
export function Calendar({ value, onSelect }) {
  const today = getToday();
  const [{ view, month }, setPosition] = useState({
    view: 'days',
    month: getDateMonth(value ?? today),
  });
  const showMonth = newMonth => setPosition({ view: 'days', month: newMonth });

  if (view === 'years') {
    return (
      <OptionGrid
        values={listYearsUntil(getDateYear(today))}
        getLabel={String}
        columnCount={5}
        selectedValue={getDateYear(month)}
        onSelect={year => setPosition({ view: 'months', month: `${year}-01` })}
      />
    );
  }
  if (view === 'months') {
    return (
      <OptionGrid
        values={listMonths(getDateYear(month))}
        getLabel={option => formatDate(option, 'MMMM yyyy')}
        columnCount={2}
        selectedValue={value && getDateMonth(value)}
        currentValue={getDateMonth(today)}
        onSelect={showMonth}
      />
    );
  }
  return (
    <MonthView
      month={month}
      value={value}
      onSelect={onSelect}
      onMonthChange={showMonth}
      onViewChange={newView => setPosition({ view: newView, month })}
    />
  );
}
