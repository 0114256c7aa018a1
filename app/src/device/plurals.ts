// Phones' JavaScript engine may lack Intl.PluralRules, and Arabic has six plural forms.
import 'intl-pluralrules';
