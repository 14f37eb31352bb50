import { toLocalDate } from '@matside/domain/timezones';
import useMinuteClock from './useMinuteClock';

/** Returns the current date where `client` lives, which can differ from the coach's. */
const useClientToday = client => toLocalDate(useMinuteClock(), client.timezone);

export default useClientToday;
