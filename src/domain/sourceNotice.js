export const LICENCE_NOTICE =
  'Contains information from the Urban Redevelopment Authority and other Singapore government agencies, made available under the terms of the Singapore Open Data Licence version 1.0 (data.gov.sg/open-data-licence).';

export const INDEPENDENCE_NOTICE =
  'Storeyline is not an official service and no agency endorses it. Its figures are for information, and are not a valuation or financial advice.';

export const SAMPLE_NOTICE =
  'Sample data: the projects, prices and rents are fictional.';
