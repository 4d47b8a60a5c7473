-- A pg_dump at revision 0002, without its audit log: 20 units bought at 4.00, 3 sold on partial
-- credit, 1 returned, a cancelled sale, and transfers to another POS and another warehouse.
INSERT INTO public.businesses VALUES
	('27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'Harbor Provisions', 'USD', 1, 'UTC', false, NULL, '2026-09-01', '2027-03-15 12:00:00.017783+00');
INSERT INTO public.accounts VALUES
	('2ee25589-2edc-4ee5-9c9d-414febf53de8', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1000', 'Cash', 'asset', 'cash', true, 'operating', true, '2027-03-15 12:00:00.038495+00'),
	('f3c9e8be-d4f7-401f-9b2e-2262248d00a0', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1010', 'Bank', 'asset', 'bank', true, 'operating', true, '2027-03-15 12:00:00.038517+00'),
	('cef4cfaf-70b2-4101-a340-16f88ce54142', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1100', 'Accounts receivable', 'asset', 'receivable', false, 'operating', true, '2027-03-15 12:00:00.038525+00'),
	('c2d5de26-e115-49b0-9e7d-c41e84069e6b', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1200', 'Inventory', 'asset', 'inventory', false, 'operating', true, '2027-03-15 12:00:00.038531+00'),
	('f70d7069-1515-41e1-807a-589399eb85a4', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1500', 'Equipment', 'asset', NULL, false, 'investing', true, '2027-03-15 12:00:00.038536+00'),
	('3880d796-c0c5-4ad5-b9e9-9c3cc7633656', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1900', 'Inter-store clearing', 'asset', 'clearing', false, 'operating', true, '2027-03-15 12:00:00.038541+00'),
	('bd10e7cb-6e5c-4c86-9ee2-f26a08b2c144', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '2000', 'Accounts payable', 'liability', 'payable', false, 'operating', true, '2027-03-15 12:00:00.038546+00'),
	('e612c3b3-103b-4a33-9f40-b686e648658f', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '2100', 'Tax payable', 'liability', 'tax_payable', false, 'operating', true, '2027-03-15 12:00:00.038557+00'),
	('ee7f92e7-364f-402c-a76c-5e61569e1d65', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '2200', 'Wages payable', 'liability', 'wages_payable', false, 'operating', true, '2027-03-15 12:00:00.038564+00'),
	('e54130de-1c19-4544-a2e3-f91eaf9e3a1a', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '2500', 'Loans', 'liability', NULL, false, 'financing', true, '2027-03-15 12:00:00.038713+00'),
	('fd54fbcd-8dae-4566-bade-0fb5c127578b', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3000', 'Owner''s capital', 'equity', 'owner_capital', false, 'financing', true, '2027-03-15 12:00:00.03872+00'),
	('3798c020-ba5f-4855-9d7d-00d4687f71cc', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3100', 'Opening balance equity', 'equity', 'opening_equity', false, 'financing', true, '2027-03-15 12:00:00.038725+00'),
	('d3b2a8c8-9254-455d-9b39-a3df37421eb6', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3200', 'Retained earnings', 'equity', 'retained_earnings', false, 'financing', true, '2027-03-15 12:00:00.03873+00'),
	('b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '4000', 'Sales revenue', 'income', 'sales_revenue', false, 'operating', true, '2027-03-15 12:00:00.038735+00'),
	('c6a114ac-9979-4e57-a277-7b0f62e36f9c', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '4100', 'Sales returns', 'income', 'sales_returns', false, 'operating', true, '2027-03-15 12:00:00.038739+00'),
	('cf0c9e56-efd5-4295-b98c-d65818e1e903', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '4200', 'Sales discounts', 'income', 'sales_discounts', false, 'operating', true, '2027-03-15 12:00:00.038744+00'),
	('4ce85cfa-3f97-4c2c-b4b5-727ff1f23753', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '4900', 'Other income', 'income', NULL, false, 'operating', true, '2027-03-15 12:00:00.038749+00'),
	('aa78526e-a4ad-4094-bf84-8c5b10dfd444', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '5000', 'Cost of goods sold', 'expense', 'cogs', false, 'operating', true, '2027-03-15 12:00:00.038754+00'),
	('f1f00f93-2b3a-49a1-b74a-5e1828290ac7', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '5100', 'Inventory adjustments', 'expense', 'inventory_adjustments', false, 'operating', true, '2027-03-15 12:00:00.038759+00'),
	('172421a4-17e0-431f-b609-29c96454316e', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '6000', 'Wages', 'expense', 'wages', false, 'operating', true, '2027-03-15 12:00:00.038764+00'),
	('ec37128a-0644-441f-a815-b48c716ec331', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '6010', 'Commissions', 'expense', 'commissions', false, 'operating', true, '2027-03-15 12:00:00.038768+00'),
	('fb89c769-c89a-4ef6-a42b-5bed7af0eba8', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '6100', 'Purchased services', 'expense', 'purchased_services', false, 'operating', true, '2027-03-15 12:00:00.038773+00'),
	('055e634f-0009-4b51-9481-a1ea7eec0941', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '6200', 'Rent', 'expense', NULL, false, 'operating', true, '2027-03-15 12:00:00.038777+00'),
	('263f108b-ccfe-4e12-808a-87e9ed1b4350', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '6300', 'Utilities', 'expense', NULL, false, 'operating', true, '2027-03-15 12:00:00.038782+00'),
	('b006172b-a72d-4761-8d41-7a5f956abe40', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '6800', 'Write-offs', 'expense', 'write_offs', false, 'operating', true, '2027-03-15 12:00:00.038791+00'),
	('606ad141-2c74-437d-b402-9cb7680c656e', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '6900', 'Other expenses', 'expense', NULL, false, 'operating', true, '2027-03-15 12:00:00.038796+00');
INSERT INTO public.pos_units VALUES
	('1be42f78-f595-434b-b685-27056d18e4b7', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'Main store', 'MS', NULL, false, true, '2027-03-15 12:00:00.042592+00'),
	('cbe01f94-0b61-4dbb-a026-3cc4237af5d0', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'Riverside', 'RI', NULL, false, true, '2027-03-15 12:00:00.121537+00');
INSERT INTO public.account_totals VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'bd10e7cb-6e5c-4c86-9ee2-f26a08b2c144', 'purchase', false, 0.00, 80.00, 'day', '2026-09-30'),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'purchase', false, 80.00, 0.00, 'day', '2026-09-30'),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'bd10e7cb-6e5c-4c86-9ee2-f26a08b2c144', 'purchase', false, 0.00, 80.00, 'month', '2026-09-01'),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'purchase', false, 80.00, 0.00, 'month', '2026-09-01'),
	(5, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '2ee25589-2edc-4ee5-9c9d-414febf53de8', 'sale', false, 10.00, 0.00, 'day', '2026-10-01'),
	(6, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 'sale', false, 12.00, 0.00, 'day', '2026-10-01'),
	(7, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', 'sale', false, 0.00, 30.00, 'day', '2026-10-01'),
	(8, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'sale', false, 0.00, 12.00, 'day', '2026-10-01'),
	(9, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 'sale', false, 20.00, 0.00, 'day', '2026-10-01'),
	(10, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '2ee25589-2edc-4ee5-9c9d-414febf53de8', 'sale', false, 10.00, 0.00, 'month', '2026-10-01'),
	(11, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 'sale', false, 12.00, 0.00, 'month', '2026-10-01'),
	(12, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', 'sale', false, 0.00, 30.00, 'month', '2026-10-01'),
	(13, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'sale', false, 0.00, 12.00, 'month', '2026-10-01'),
	(14, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 'sale', false, 20.00, 0.00, 'month', '2026-10-01'),
	(15, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 'sale_return', false, 0.00, 4.00, 'day', '2026-12-31'),
	(16, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'sale_return', false, 4.00, 0.00, 'day', '2026-12-31'),
	(17, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c6a114ac-9979-4e57-a277-7b0f62e36f9c', 'sale_return', false, 10.00, 0.00, 'day', '2026-12-31'),
	(18, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 'sale_return', false, 0.00, 10.00, 'day', '2026-12-31'),
	(19, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 'sale_return', false, 0.00, 4.00, 'month', '2026-12-01'),
	(20, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'sale_return', false, 4.00, 0.00, 'month', '2026-12-01'),
	(21, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c6a114ac-9979-4e57-a277-7b0f62e36f9c', 'sale_return', false, 10.00, 0.00, 'month', '2026-12-01'),
	(22, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 'sale_return', false, 0.00, 10.00, 'month', '2026-12-01'),
	(23, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 'sale', false, 4.00, 0.00, 'day', '2027-01-01'),
	(24, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', 'sale', false, 0.00, 10.00, 'day', '2027-01-01'),
	(25, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'sale', false, 0.00, 4.00, 'day', '2027-01-01'),
	(26, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 'sale', false, 10.00, 0.00, 'day', '2027-01-01'),
	(27, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 'sale', false, 4.00, 0.00, 'month', '2027-01-01'),
	(28, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', 'sale', false, 0.00, 10.00, 'month', '2027-01-01'),
	(29, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'sale', false, 0.00, 4.00, 'month', '2027-01-01'),
	(30, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 'sale', false, 10.00, 0.00, 'month', '2027-01-01'),
	(31, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 'sale', true, 0.00, 4.00, 'day', '2027-01-01'),
	(32, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', 'sale', true, 10.00, 0.00, 'day', '2027-01-01'),
	(33, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'sale', true, 4.00, 0.00, 'day', '2027-01-01'),
	(34, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 'sale', true, 0.00, 10.00, 'day', '2027-01-01'),
	(35, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 'sale', true, 0.00, 4.00, 'month', '2027-01-01'),
	(36, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', 'sale', true, 10.00, 0.00, 'month', '2027-01-01'),
	(37, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'sale', true, 4.00, 0.00, 'month', '2027-01-01'),
	(38, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 'sale', true, 0.00, 10.00, 'month', '2027-01-01'),
	(39, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '3880d796-c0c5-4ad5-b9e9-9c3cc7633656', 'transfer', false, 16.00, 0.00, 'day', '2027-01-01'),
	(40, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'transfer', false, 0.00, 16.00, 'day', '2027-01-01'),
	(41, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', '3880d796-c0c5-4ad5-b9e9-9c3cc7633656', 'transfer', false, 0.00, 16.00, 'day', '2027-01-01'),
	(42, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'transfer', false, 16.00, 0.00, 'day', '2027-01-01'),
	(43, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '3880d796-c0c5-4ad5-b9e9-9c3cc7633656', 'transfer', false, 16.00, 0.00, 'month', '2027-01-01'),
	(44, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'transfer', false, 0.00, 16.00, 'month', '2027-01-01'),
	(45, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', '3880d796-c0c5-4ad5-b9e9-9c3cc7633656', 'transfer', false, 0.00, 16.00, 'month', '2027-01-01'),
	(46, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 'transfer', false, 16.00, 0.00, 'month', '2027-01-01');
INSERT INTO public.members VALUES
	('0b9434e4-120a-46d8-8b24-3519263e47d2', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3385ea9579e94229ac2f98f4de40439f@example.com', 'unusable', 'Ada Admin', 'admin', '{1be42f78-f595-434b-b685-27056d18e4b7}', false, true, true, 'none', 0.00, NULL, 0.0000, '2027-03-15 12:00:00.021667+00');
INSERT INTO public.contacts VALUES
	('c862674f-9966-4cdd-a9ed-7cf3bca7067d', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'supplier', 'Highland Roasters', NULL, NULL, NULL, NULL, true, DEFAULT, '2027-03-15 12:00:00.168771+00'),
	('766aae1f-4b87-44ba-9924-95d855ca56bd', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'customer', 'Café Lumen', NULL, NULL, NULL, NULL, true, DEFAULT, '2027-03-15 12:00:00.274054+00');
INSERT INTO public.warehouses VALUES
	('349a2c1a-489e-4210-b848-3f81dd23b429', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 0, 'Shop floor', true, '2027-03-15 12:00:00.045609+00'),
	('a1067a48-4742-4edd-ba6e-c217812f067c', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', 0, 'Shop floor', true, '2027-03-15 12:00:00.12322+00'),
	('c59c82e0-4ef8-4783-a273-a139176a3b3a', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 1, 'Back room', true, '2027-03-15 12:00:00.138778+00');
INSERT INTO public.documents VALUES
	('fe24c6d8-0b3c-48a0-99c0-8af64dc676c1', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'purchase', 'posted', '1be42f78-f595-434b-b685-27056d18e4b7', 'MS-P-000001', 1, 1, 'a99a8a36ec9ef840a606218a23c1a5514c0925cddaede91f4dd7edebfdb53af1', '2026-09-30', true, NULL, NULL, NULL, '349a2c1a-489e-4210-b848-3f81dd23b429', 'c862674f-9966-4cdd-a9ed-7cf3bca7067d', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0.00, false, 80.00, 0.00, 0.00, 80.00, 80.00, 0.0000, 0.00, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.235787+00', '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.235787+00', NULL, NULL, NULL, '2027-03-15 12:00:00.200787+00'),
	('ffaf311a-47c6-40e7-b01b-cef7e454b0c7', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'sale', 'posted', '1be42f78-f595-434b-b685-27056d18e4b7', 'MS-S-000001', 1, 1, '275c0bb634e4e84ec7f2dd810d3a0e18daea4e32ad8ecf3c882bb24dd84088c2', '2026-10-01', true, NULL, NULL, NULL, '349a2c1a-489e-4210-b848-3f81dd23b429', '766aae1f-4b87-44ba-9924-95d855ca56bd', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0.00, false, 30.00, 0.00, 0.00, 30.00, 12.00, 0.0000, 0.00, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.313017+00', '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.313017+00', NULL, NULL, NULL, '2027-03-15 12:00:00.292939+00'),
	('cb8bb146-a104-41aa-9e67-b3c15645b5fe', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'sale_return', 'posted', '1be42f78-f595-434b-b685-27056d18e4b7', 'MS-R-000001', 1, 1, 'c0f721e360216c85b988ec919107f2b49eb7d04b33c105717f5f6a62add1e498', '2026-12-31', true, NULL, NULL, NULL, '349a2c1a-489e-4210-b848-3f81dd23b429', '766aae1f-4b87-44ba-9924-95d855ca56bd', NULL, 'ffaf311a-47c6-40e7-b01b-cef7e454b0c7', NULL, NULL, NULL, NULL, NULL, 0.00, false, 10.00, 0.00, 0.00, 10.00, 4.00, 0.0000, 0.00, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.366037+00', '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.366037+00', NULL, NULL, NULL, '2027-03-15 12:00:00.348288+00'),
	('18471a58-5d80-472b-8df6-5ff92943e2c5', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'sale', 'cancelled', '1be42f78-f595-434b-b685-27056d18e4b7', 'MS-S-000002', 2, 1, '9afaca73391f6ee5b4d79ea9fe82300871dcbd0a808a28f5fefc3e317d26ef1a', '2027-01-01', true, NULL, NULL, NULL, '349a2c1a-489e-4210-b848-3f81dd23b429', '766aae1f-4b87-44ba-9924-95d855ca56bd', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0.00, false, 10.00, 0.00, 0.00, 10.00, 4.00, 0.0000, 0.00, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.404147+00', '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.404147+00', '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.437339+00', NULL, '2027-03-15 12:00:00.388496+00'),
	('3fc03448-ea8f-4492-adf8-8e1296c67432', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'transfer', 'posted', '1be42f78-f595-434b-b685-27056d18e4b7', 'MS-T-000001', 1, 1, '5e20283a69736e7fd56ca63f8303d6abe31c8b97d65b9f2c4324deb38ad96495', '2027-01-01', true, NULL, NULL, NULL, '349a2c1a-489e-4210-b848-3f81dd23b429', NULL, NULL, NULL, NULL, 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', 'a1067a48-4742-4edd-ba6e-c217812f067c', NULL, NULL, 0.00, false, 16.00, 0.00, 0.00, 16.00, 16.00, 0.0000, 0.00, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.480873+00', '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.480873+00', NULL, NULL, NULL, '2027-03-15 12:00:00.464759+00'),
	('0c1842ce-3f2a-4375-ae81-fcb9833def30', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'transfer', 'posted', '1be42f78-f595-434b-b685-27056d18e4b7', 'MS-T-000002', 2, 1, '73f6f908662c524b85f8837382567289f835be35111f2543f91561a4855c50b2', '2027-01-01', true, NULL, NULL, NULL, '349a2c1a-489e-4210-b848-3f81dd23b429', NULL, NULL, NULL, NULL, '1be42f78-f595-434b-b685-27056d18e4b7', 'c59c82e0-4ef8-4783-a273-a139176a3b3a', NULL, NULL, 0.00, false, 8.00, 0.00, 0.00, 8.00, 8.00, 0.0000, 0.00, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.517883+00', '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.517883+00', NULL, NULL, NULL, '2027-03-15 12:00:00.502388+00');
INSERT INTO public.balance_movements VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c862674f-9966-4cdd-a9ed-7cf3bca7067d', 'supplier', '2026-09-30', 80.00, false, 'fe24c6d8-0b3c-48a0-99c0-8af64dc676c1', '2027-03-15 12:00:00.247778+00'),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', 'customer', '2026-10-01', 20.00, false, 'ffaf311a-47c6-40e7-b01b-cef7e454b0c7', '2027-03-15 12:00:00.320272+00'),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', 'customer', '2026-12-31', -10.00, false, 'cb8bb146-a104-41aa-9e67-b3c15645b5fe', '2027-03-15 12:00:00.370144+00'),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', 'customer', '2027-01-01', 10.00, false, '18471a58-5d80-472b-8df6-5ff92943e2c5', '2027-03-15 12:00:00.407332+00'),
	(5, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', 'customer', '2027-01-01', -10.00, true, '18471a58-5d80-472b-8df6-5ff92943e2c5', '2027-03-15 12:00:00.440433+00');
INSERT INTO public.business_product_totals VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 30.00, 12.00, 3.000, 1, 'day', '2026-10-01'),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 30.00, 12.00, 3.000, 1, 'month', '2026-10-01'),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', -10.00, -4.00, -1.000, 0, 'day', '2026-12-31'),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', -10.00, -4.00, -1.000, 0, 'month', '2026-12-01'),
	(5, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 0.00, 0.00, 0.000, 0, 'day', '2027-01-01'),
	(6, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 0.00, 0.00, 0.000, 0, 'month', '2027-01-01');
INSERT INTO public.products VALUES
	('17acd2d3-7d54-45af-95b1-cd90dcecc19f', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'Espresso beans', NULL, NULL, NULL, NULL, 'good', 10.00, 0.00, NULL, 5.000, true, DEFAULT, '2027-03-15 12:00:00.151256+00');
INSERT INTO public.business_stock_levels VALUES
	('27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 18.000, 72.00, '2027-01-01');
INSERT INTO public.cash_movements VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-10-01', 'cash', 10.00, false, 'ffaf311a-47c6-40e7-b01b-cef7e454b0c7', NULL, '2027-03-15 12:00:00.318733+00');
INSERT INTO public.customer_totals VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', 30.00, 1, 'day', '2026-10-01'),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', 30.00, 1, 'month', '2026-10-01'),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', -10.00, 0, 'day', '2026-12-31'),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', -10.00, 0, 'month', '2026-12-01'),
	(5, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', 0.00, 0, 'day', '2027-01-01'),
	(6, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '766aae1f-4b87-44ba-9924-95d855ca56bd', 0.00, 0, 'month', '2027-01-01');
INSERT INTO public.document_counters VALUES
	('1be42f78-f595-434b-b685-27056d18e4b7', 'purchase', 1),
	('1be42f78-f595-434b-b685-27056d18e4b7', 'sale_return', 1),
	('1be42f78-f595-434b-b685-27056d18e4b7', 'sale', 2),
	('1be42f78-f595-434b-b685-27056d18e4b7', 'transfer', 2);
INSERT INTO public.document_lines VALUES
	('12a69b29-b099-4798-8ede-772c05097edb', 'fe24c6d8-0b3c-48a0-99c0-8af64dc676c1', 0, '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'Espresso beans', 'good', NULL, 20.000, NULL, NULL, 4.00, 'manual', 0.0000, NULL, 0.0000, false, 80.00, 0.00, 0.00, 80.00, 80.00, false),
	('4bae0bdd-7045-41f1-a595-3583679efead', 'ffaf311a-47c6-40e7-b01b-cef7e454b0c7', 0, '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'Espresso beans', 'good', NULL, 3.000, NULL, NULL, 10.00, 'base', 0.0000, NULL, 0.0000, false, 30.00, 0.00, 0.00, 30.00, 12.00, false),
	('ccd35910-13a4-466b-a807-f218ff189e16', 'cb8bb146-a104-41aa-9e67-b3c15645b5fe', 0, '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'Espresso beans', 'good', NULL, 1.000, NULL, '4bae0bdd-7045-41f1-a595-3583679efead', 10.00, 'original', 0.0000, NULL, 0.0000, false, 10.00, 0.00, 0.00, 10.00, 4.00, false),
	('b985d489-d75c-4b7e-b1b6-e9a79ba60933', '18471a58-5d80-472b-8df6-5ff92943e2c5', 0, '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'Espresso beans', 'good', NULL, 1.000, NULL, NULL, 10.00, 'base', 0.0000, NULL, 0.0000, false, 10.00, 0.00, 0.00, 10.00, 4.00, false),
	('c331c71c-b7dd-4f4b-8fde-30eb84777e64', '3fc03448-ea8f-4492-adf8-8e1296c67432', 0, '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'Espresso beans', 'good', NULL, 4.000, NULL, NULL, 4.00, 'cost', 0.0000, NULL, 0.0000, false, 16.00, 0.00, 0.00, 16.00, 16.00, false),
	('f8b4df24-db21-466e-9534-957dd6ddd35b', '0c1842ce-3f2a-4375-ae81-fcb9833def30', 0, '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'Espresso beans', 'good', NULL, 2.000, NULL, NULL, 4.00, 'cost', 0.0000, NULL, 0.0000, false, 8.00, 0.00, 0.00, 8.00, 8.00, false);
INSERT INTO public.journal_entries VALUES
	('3ac49360-34ae-4a8b-94ff-8fd11f45963f', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 1, '1be42f78-f595-434b-b685-27056d18e4b7', '2026-09-30', 'purchase', 'MS-P-000001', 'fe24c6d8-0b3c-48a0-99c0-8af64dc676c1', NULL, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.25499+00'),
	('3a0eb542-8582-4c8a-8ef6-6e9294a498d0', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 2, '1be42f78-f595-434b-b685-27056d18e4b7', '2026-10-01', 'sale', 'MS-S-000001', 'ffaf311a-47c6-40e7-b01b-cef7e454b0c7', NULL, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.32886+00'),
	('e9cc8a03-9c8a-44f9-acbd-9cd7a0ea3d3a', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 3, '1be42f78-f595-434b-b685-27056d18e4b7', '2026-12-31', 'sale_return', 'MS-R-000001', 'cb8bb146-a104-41aa-9e67-b3c15645b5fe', NULL, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.373753+00'),
	('f173b4ff-0f4f-4c15-85bf-76863cf8cc6e', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 4, '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'sale', 'MS-S-000002', '18471a58-5d80-472b-8df6-5ff92943e2c5', NULL, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.410692+00'),
	('e3420446-248a-4183-b901-1e91c4e56ed1', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 5, '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'sale', 'MS-S-000002', '18471a58-5d80-472b-8df6-5ff92943e2c5', 'f173b4ff-0f4f-4c15-85bf-76863cf8cc6e', '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.449326+00'),
	('7bf33e6e-2778-48fb-9a5b-496057856272', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 6, '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'transfer', 'MS-T-000001', '3fc03448-ea8f-4492-adf8-8e1296c67432', NULL, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.486424+00'),
	('4a4464e4-0416-4664-8e41-f4278fe33526', '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 7, 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', '2027-01-01', 'transfer', 'MS-T-000001', '3fc03448-ea8f-4492-adf8-8e1296c67432', NULL, '0b9434e4-120a-46d8-8b24-3519263e47d2', '2027-03-15 12:00:00.486424+00');
INSERT INTO public.journal_lines VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3ac49360-34ae-4a8b-94ff-8fd11f45963f', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-09-30', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 80.00, 0.00),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3ac49360-34ae-4a8b-94ff-8fd11f45963f', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-09-30', 'bd10e7cb-6e5c-4c86-9ee2-f26a08b2c144', 0.00, 80.00),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3a0eb542-8582-4c8a-8ef6-6e9294a498d0', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-10-01', '2ee25589-2edc-4ee5-9c9d-414febf53de8', 10.00, 0.00),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3a0eb542-8582-4c8a-8ef6-6e9294a498d0', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-10-01', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 20.00, 0.00),
	(5, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3a0eb542-8582-4c8a-8ef6-6e9294a498d0', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-10-01', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 12.00, 0.00),
	(6, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3a0eb542-8582-4c8a-8ef6-6e9294a498d0', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-10-01', 'b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', 0.00, 30.00),
	(7, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '3a0eb542-8582-4c8a-8ef6-6e9294a498d0', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-10-01', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 0.00, 12.00),
	(8, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'e9cc8a03-9c8a-44f9-acbd-9cd7a0ea3d3a', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-12-31', 'c6a114ac-9979-4e57-a277-7b0f62e36f9c', 10.00, 0.00),
	(9, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'e9cc8a03-9c8a-44f9-acbd-9cd7a0ea3d3a', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-12-31', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 4.00, 0.00),
	(10, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'e9cc8a03-9c8a-44f9-acbd-9cd7a0ea3d3a', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-12-31', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 0.00, 10.00),
	(11, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'e9cc8a03-9c8a-44f9-acbd-9cd7a0ea3d3a', '1be42f78-f595-434b-b685-27056d18e4b7', '2026-12-31', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 0.00, 4.00),
	(12, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'f173b4ff-0f4f-4c15-85bf-76863cf8cc6e', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 10.00, 0.00),
	(13, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'f173b4ff-0f4f-4c15-85bf-76863cf8cc6e', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 4.00, 0.00),
	(14, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'f173b4ff-0f4f-4c15-85bf-76863cf8cc6e', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', 0.00, 10.00),
	(15, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'f173b4ff-0f4f-4c15-85bf-76863cf8cc6e', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 0.00, 4.00),
	(16, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'e3420446-248a-4183-b901-1e91c4e56ed1', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'b398ef02-ffdf-4c6d-a80e-5e5f082f13fd', 10.00, 0.00),
	(17, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'e3420446-248a-4183-b901-1e91c4e56ed1', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 4.00, 0.00),
	(18, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'e3420446-248a-4183-b901-1e91c4e56ed1', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'cef4cfaf-70b2-4101-a340-16f88ce54142', 0.00, 10.00),
	(19, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'e3420446-248a-4183-b901-1e91c4e56ed1', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'aa78526e-a4ad-4094-bf84-8c5b10dfd444', 0.00, 4.00),
	(20, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '7bf33e6e-2778-48fb-9a5b-496057856272', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', '3880d796-c0c5-4ad5-b9e9-9c3cc7633656', 16.00, 0.00),
	(21, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '7bf33e6e-2778-48fb-9a5b-496057856272', '1be42f78-f595-434b-b685-27056d18e4b7', '2027-01-01', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 0.00, 16.00),
	(22, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '4a4464e4-0416-4664-8e41-f4278fe33526', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', '2027-01-01', 'c2d5de26-e115-49b0-9e7d-c41e84069e6b', 16.00, 0.00),
	(23, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '4a4464e4-0416-4664-8e41-f4278fe33526', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', '2027-01-01', '3880d796-c0c5-4ad5-b9e9-9c3cc7633656', 0.00, 16.00);
INSERT INTO public.movement_totals VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 80.00, 0.00, 0.00, 'day', '2026-09-30'),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 80.00, 0.00, 0.00, 'month', '2026-09-01'),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', -12.00, 10.00, 0.00, 'day', '2026-10-01'),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', -12.00, 10.00, 0.00, 'month', '2026-10-01'),
	(7, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 4.00, 0.00, 0.00, 'day', '2026-12-31'),
	(8, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 4.00, 0.00, 0.00, 'month', '2026-12-01'),
	(14, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', 16.00, 0.00, 0.00, 'day', '2027-01-01'),
	(16, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', 16.00, 0.00, 0.00, 'month', '2027-01-01'),
	(9, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', -16.00, 0.00, 0.00, 'day', '2027-01-01'),
	(10, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', -16.00, 0.00, 0.00, 'month', '2027-01-01');
INSERT INTO public.product_totals VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 30.00, 12.00, 3.000, 1, 'day', '2026-10-01'),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 30.00, 12.00, 3.000, 1, 'month', '2026-10-01'),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', -10.00, -4.00, -1.000, 0, 'day', '2026-12-31'),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', -10.00, -4.00, -1.000, 0, 'month', '2026-12-01'),
	(5, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 0.00, 0.00, 0.000, 0, 'day', '2027-01-01'),
	(6, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 0.00, 0.00, 0.000, 0, 'month', '2027-01-01');
INSERT INTO public.sales_totals VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', NULL, 30.00, 0.00, 0.00, 12.00, 0.00, 1, 3.000, 'day', '2026-10-01'),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', NULL, 30.00, 0.00, 0.00, 12.00, 0.00, 1, 3.000, 'month', '2026-10-01'),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', NULL, 0.00, 0.00, 10.00, -4.00, 0.00, 0, -1.000, 'day', '2026-12-31'),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', NULL, 0.00, 0.00, 10.00, -4.00, 0.00, 0, -1.000, 'month', '2026-12-01'),
	(5, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', NULL, 0.00, 0.00, 0.00, 0.00, 0.00, 0, 0.000, 'day', '2027-01-01'),
	(6, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', NULL, 0.00, 0.00, 0.00, 0.00, 0.00, 0, 0.000, 'month', '2027-01-01');
INSERT INTO public.stock_levels VALUES
	('27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'a1067a48-4742-4edd-ba6e-c217812f067c', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', 4.000, 16.00, 4.000, 16.00, '2027-01-01', 21632),
	('27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '349a2c1a-489e-4210-b848-3f81dd23b429', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', '1be42f78-f595-434b-b685-27056d18e4b7', 12.000, 48.00, 20.000, 80.00, '2027-01-01', 21634),
	('27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'c59c82e0-4ef8-4783-a273-a139176a3b3a', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', '1be42f78-f595-434b-b685-27056d18e4b7', 2.000, 8.00, 2.000, 8.00, '2027-01-01', 21634);
INSERT INTO public.stock_movements VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '349a2c1a-489e-4210-b848-3f81dd23b429', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'fe24c6d8-0b3c-48a0-99c0-8af64dc676c1', '2026-09-30', 'receipt', 20.000, 80.00, 20.000, '2027-03-15 12:00:00.240948+00'),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '349a2c1a-489e-4210-b848-3f81dd23b429', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'ffaf311a-47c6-40e7-b01b-cef7e454b0c7', '2026-10-01', 'issue', -3.000, -12.00, 17.000, '2027-03-15 12:00:00.315564+00'),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '349a2c1a-489e-4210-b848-3f81dd23b429', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', 'cb8bb146-a104-41aa-9e67-b3c15645b5fe', '2026-12-31', 'return', 1.000, 4.00, 18.000, '2027-03-15 12:00:00.368034+00'),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '349a2c1a-489e-4210-b848-3f81dd23b429', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', '18471a58-5d80-472b-8df6-5ff92943e2c5', '2027-01-01', 'issue', -1.000, -4.00, 17.000, '2027-03-15 12:00:00.405891+00'),
	(5, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '349a2c1a-489e-4210-b848-3f81dd23b429', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', '18471a58-5d80-472b-8df6-5ff92943e2c5', '2027-01-01', 'cancellation', 1.000, 4.00, 18.000, '2027-03-15 12:00:00.438012+00'),
	(6, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '349a2c1a-489e-4210-b848-3f81dd23b429', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', '3fc03448-ea8f-4492-adf8-8e1296c67432', '2027-01-01', 'issue', -4.000, -16.00, 14.000, '2027-03-15 12:00:00.484055+00'),
	(7, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', 'cbe01f94-0b61-4dbb-a026-3cc4237af5d0', 'a1067a48-4742-4edd-ba6e-c217812f067c', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', '3fc03448-ea8f-4492-adf8-8e1296c67432', '2027-01-01', 'receipt', 4.000, 16.00, 4.000, '2027-03-15 12:00:00.484055+00'),
	(8, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', '349a2c1a-489e-4210-b848-3f81dd23b429', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', '0c1842ce-3f2a-4375-ae81-fcb9833def30', '2027-01-01', 'issue', -2.000, -8.00, 12.000, '2027-03-15 12:00:00.519958+00'),
	(9, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 'c59c82e0-4ef8-4783-a273-a139176a3b3a', '17acd2d3-7d54-45af-95b1-cd90dcecc19f', '0c1842ce-3f2a-4375-ae81-fcb9833def30', '2027-01-01', 'receipt', 2.000, 8.00, 2.000, '2027-03-15 12:00:00.519958+00');
INSERT INTO public.tax_totals VALUES
	(1, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 0.0000, 0.00, 0.00, 0.00, 80.00, 'day', '2026-09-30'),
	(2, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 0.0000, 0.00, 0.00, 0.00, 80.00, 'month', '2026-09-01'),
	(3, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 0.0000, 0.00, 30.00, 0.00, 0.00, 'day', '2026-10-01'),
	(4, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 0.0000, 0.00, 30.00, 0.00, 0.00, 'month', '2026-10-01'),
	(5, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 0.0000, 0.00, -10.00, 0.00, 0.00, 'day', '2026-12-31'),
	(6, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 0.0000, 0.00, -10.00, 0.00, 0.00, 'month', '2026-12-01'),
	(7, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 0.0000, 0.00, 0.00, 0.00, 0.00, 'day', '2027-01-01'),
	(8, '27ab2ac9-bd5d-4fb9-b2fa-2f5ba503ef07', '1be42f78-f595-434b-b685-27056d18e4b7', 0.0000, 0.00, 0.00, 0.00, 0.00, 'month', '2027-01-01');
INSERT INTO public.tenders VALUES
	('205c5779-17ec-44d6-bb15-c301e12b4089', 'ffaf311a-47c6-40e7-b01b-cef7e454b0c7', 0, 'cash', 10.00, NULL);
SELECT pg_catalog.setval('public.account_totals_id_seq', 46, true);
SELECT pg_catalog.setval('public.balance_movements_id_seq', 5, true);
SELECT pg_catalog.setval('public.business_product_totals_id_seq', 8, true);
SELECT pg_catalog.setval('public.cash_movements_id_seq', 1, true);
SELECT pg_catalog.setval('public.customer_totals_id_seq', 8, true);
SELECT pg_catalog.setval('public.journal_entries_sequence_seq', 7, true);
SELECT pg_catalog.setval('public.journal_lines_id_seq', 23, true);
SELECT pg_catalog.setval('public.movement_totals_id_seq', 18, true);
SELECT pg_catalog.setval('public.product_totals_id_seq', 8, true);
SELECT pg_catalog.setval('public.sales_totals_id_seq', 8, true);
SELECT pg_catalog.setval('public.stock_movements_id_seq', 9, true);
SELECT pg_catalog.setval('public.tax_totals_id_seq', 10, true);
