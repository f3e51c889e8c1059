// The only import of moment-timezone: its default entry point would add the full zone history to the bundle.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export { moment };
