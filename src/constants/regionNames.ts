// Listed because Hermes has no Intl.DisplayNames.

const namesIn = (list: string): Set<string> => new Set(list.trim().split(/,\s+/));

export const COUNTRIES = namesIn(`
  Afghanistan, Albania, Algeria, American Samoa, Andorra, Angola, Anguilla, Antarctica,
  Antigua and Barbuda, Argentina, Armenia, Aruba, Australia, Austria, Azerbaijan, Bahamas, Bahrain,
  Bangladesh, Barbados, Belarus, Belgium, Belize, Benin, Bermuda, Bhutan, Bolivia, Bosnia and Herzegovina,
  Botswana, Brazil, Brunei, Bulgaria, Burkina Faso, Burundi, Cambodia, Cameroon, Canada, Cape Verde,
  Central African Republic, Ceuta and Melilla, Chad, Chile, China, Colombia, Comoros, Costa Rica, Croatia,
  Cuba, Curaçao, Cyprus, Czech Republic, Czechia, Côte d’Ivoire, Democratic Republic of the Congo, Denmark,
  Diego Garcia, Djibouti, Dominica, Dominican Republic, Ecuador, Egypt, El Salvador, Equatorial Guinea,
  Eritrea, Estonia, Eswatini, Ethiopia, Fiji, Finland, France, French Guiana, French Polynesia, Gabon,
  Gambia, Georgia, Germany, Ghana, Gibraltar, Greece, Greenland, Grenada, Guadeloupe, Guam, Guatemala,
  Guernsey, Guinea, Guinea-Bissau, Guyana, Haiti, Honduras, Hong Kong, Hungary, Iceland, India, Indonesia,
  Iran, Iraq, Ireland, Isle of Man, Israel, Italy, Jamaica, Japan, Jersey, Jordan, Kazakhstan, Kenya,
  Kiribati, Kosovo, Kuwait, Kyrgyzstan, Laos, Latvia, Lebanon, Lesotho, Liberia, Libya, Liechtenstein,
  Lithuania, Luxembourg, Macao, Madagascar, Malawi, Malaysia, Maldives, Mali, Malta, Martinique,
  Mauritania, Mauritius, Mayotte, Mexico, Micronesia, Moldova, Monaco, Mongolia, Montenegro, Montserrat,
  Morocco, Mozambique, Myanmar, Myanmar (Burma), Namibia, Nauru, Nepal, Netherlands, New Caledonia,
  New Zealand, Nicaragua, Niger, Nigeria, Niue, North Korea, North Macedonia, Norway, Oman, Pakistan,
  Palau, Palestine, Panama, Papua New Guinea, Paraguay, Peru, Philippines, Poland, Portugal, Puerto Rico,
  Qatar, Republic of the Congo, Romania, Russia, Rwanda, Réunion, Samoa, San Marino, Sark, Saudi Arabia,
  Senegal, Serbia, Seychelles, Sierra Leone, Singapore, Sint Maarten, Slovakia, Slovenia, Somalia,
  South Africa, South Korea, South Sudan, Spain, Sri Lanka, St. Barthélemy, St. Helena,
  St. Kitts and Nevis, St. Lucia, St. Martin, St. Pierre and Miquelon, St. Vincent and Grenadines, Sudan,
  Suriname, Svalbard and Jan Mayen, Sweden, Switzerland, Syria, São Tomé and Príncipe, Taiwan, Tajikistan,
  Tanzania, Thailand, Timor-Leste, Togo, Tokelau, Tonga, Trinidad and Tobago, Tristan da Cunha, Tunisia,
  Turkey, Turkmenistan, Tuvalu, Türkiye, UK, USA, Uganda, Ukraine, United Arab Emirates, United Kingdom,
  United States, Uruguay, Uzbekistan, Vanuatu, Vatican City, Venezuela, Vietnam, Wallis and Futuna,
  Western Sahara, Yemen, Zambia, Zimbabwe, भारत`);

export const INDIAN_STATES = namesIn(`
  Andaman and Nicobar Islands, Andhra Pradesh, Arunachal Pradesh, Assam, Bihar, Chhattisgarh,
  Dadra and Nagar Haveli and Daman and Diu, Delhi, Goa, Gujarat, Haryana, Himachal Pradesh,
  Jammu and Kashmir, Jharkhand, Karnataka, Kerala, Ladakh, Lakshadweep, Madhya Pradesh, Maharashtra,
  Manipur, Meghalaya, Mizoram, Nagaland, Odisha, Puducherry, Punjab, Rajasthan, Sikkim, Tamil Nadu,
  Telangana, Tripura, Uttar Pradesh, Uttarakhand, West Bengal`);
