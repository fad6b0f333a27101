const SHORT_NAMES = `
AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado,
CT Connecticut, DE Delaware, DC District of Columbia, FL Florida, GA Georgia,
HI Hawaii, ID Idaho, IL Illinois, IN Indiana, IA Iowa, KS Kansas, KY Kentucky,
LA Louisiana, ME Maine, MD Maryland, MA Massachusetts, MI Michigan, MN Minnesota,
MS Mississippi, MO Missouri, MT Montana, NE Nebraska, NV Nevada, NH New Hampshire,
NJ New Jersey, NM New Mexico, NY New York, NC North Carolina, ND North Dakota,
OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania, RI Rhode Island,
SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah, VT Vermont,
VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming,
AB Alberta, BC British Columbia, MB Manitoba, NB New Brunswick,
NL Newfoundland and Labrador, NS Nova Scotia, ON Ontario, PE Prince Edward Island,
QC Quebec, SK Saskatchewan, ACT Australian Capital Territory, NSW New South Wales,
NT Northern Territory, QLD Queensland, SA South Australia, TAS Tasmania,
VIC Victoria, WA Western Australia, USA United States, America United States,
UK United Kingdom, Britain United Kingdom, UAE United Arab Emirates,
Holland Netherlands, Turkey Türkiye`;

/** What people may mean by "TX" or "UK". The geocoder knows only full names. */
export function fullNamesOf(shortName: string): string[] {
  return [...SHORT_NAMES.matchAll(/(\w+) ([^,]+)/g)]
    .filter(([, short]) => short?.toLowerCase() === shortName.toLowerCase())
    .map(([, , full = '']) => full);
}
