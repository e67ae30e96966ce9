import { isNumber } from './numbers';

const IRREGULAR_FORMS = new Map(
  `went:go gone:go goes:go came:come took:take taken:take gave:give given:give got:get saw:see
  seen:see told:tell said:say spoke:speak sent:send kept:keep held:hold fell:fall fallen:fall
  found:find made:make drove:drive driven:drive broke:break broken:break ran:run wrote:write
  written:write brought:bring heard:hear felt:feel slept:sleep stood:stand understood:understand
  withdrew:withdraw withdrawn:withdraw wore:wear worn:wear lost:lose men:man people:person feet:foot
  meter:metre meters:metre tire:tyre tires:tyre`
    .split(/\s+/)
    .map((entry) => [entry.replace(/:.*/, ''), entry.replace(/.*:/, '')]),
);

/** Joins the inflections of a word: "stop", "stops", "stopped" and "stopping" give "stop". */
export function getStem(word: string): string {
  if (isNumber(word)) return word;
  return (IRREGULAR_FORMS.get(word) ?? word)
    .replace(/(..)ie[sd]$/, '$1y')
    .replace(/(..[^sua])s$/, '$1')
    .replace(/([aeiouy].*)ing$|([aeiouy].*[^e])ed$/, '$1$2')
    .replace(/(....t)ion$/, '$1')
    .replace(/(..)e$/, '$1')
    .replace(/iz$/, 'is')
    .replace(/(..)([^aeiou])\2$/, '$1$2');
}
