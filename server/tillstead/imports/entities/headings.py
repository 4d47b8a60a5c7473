"""The headings that people and other POS and accounting products use, best match first.

Case, accents, spaces and punctuation are ignored in the comparison.
"""

CONTACT_NAME = (
    "display name, company name, company, business name, organisation, organization, full name,"
    "account name, contact name, contact, firma, nombre, nom, nome"
)
CUSTOMER = "customer, customer name, customer full name, client, client name, customers, clients"
SUPPLIER = "supplier, supplier name, vendor, vendor name, suppliers, vendors"
FIRST_NAME = "first name, given name, forename"
LAST_NAME = "last name, surname, family name"
PHONE = (
    "phone, phone number, phone no, phone numbers, main phone, telephone, telephone number, tel,"
    "tel no, mobile, mobile phone, mobile number, mobile no, cell, cell phone, work phone,"
    "contact number, contact no, customer phone, default address phone, telefon, telefono"
)
EMAIL = "email, email address, main email, email id, mail, contact email, customer email, correo"
TAX_NUMBER = (
    "tax number, tax no, tax id, tax registration number, tax reg no, vat number, vat no, vat id,"
    "vat reg no, vat registration number, vat, gstin, gst number, gst no, tin, ein, abn, nif, rfc"
)
AGENT = "agent, agent name, sales agent, sales rep, sales representative, salesperson, rep"
OPENING_BALANCE = (
    "opening balance, open balance, balance, balance due, balance total, current balance,"
    "outstanding balance, outstanding, amount due, amount owed, total due"
)
OPENING_BALANCE_DATE = (
    "opening balance date, open balance date, balance date, opening balance as of, as of date,as of"
)
POS = "store, store name, pos, point of sale, shop, outlet, branch, location"

PRODUCT_NAME = (
    "name, product name, item name, product/service name, product/service, product, item, title,"
    "article, products, items, product description, item description, description, bezeichnung,"
    "artikel, nombre, producto, nom, produit"
)
VARIANT = "variant, variant name, variation name, variation, option1 value"
SKU = (
    "sku, variant sku, product sku, item sku, custom sku, item code, product code, stock code,"
    "item number, item no, article number, article no, part number, part no, internal reference,"
    "code, reference, ref, artikelnummer, codigo"
)
BARCODE = (
    "barcode, variant barcode, barcode number, ean, ean13, ean code, upc, upc code, gtin, upc/ean,"
    "ean/upc, gtin upc ean or isbn, isbn"
)
KIND = "kind, type, item type, product type"
CATEGORY = (
    "category, product category, item category, category name, categories, reporting category,"
    "item group, product group, group, department, type, product type, kategorie, categoria"
)
UNIT = "unit, unit of measure, uom, default unit of measure, stock uom, usage unit, unit name"
PRICE = (
    "price, base price, selling price, sales price, sell price, retail price, regular price,"
    "default price, variant price, unit price, sales unit price, sales price/rate, list price,"
    "sale price, standard selling rate, rate, retail, rrp, preis, precio, prix, preco"
)
OVERRIDE_PRICE = "special price, customer price, agent price, store price, new price"
COST = (
    "cost, unit cost, cost price, cost per item, cost per unit, default unit cost, default cost,"
    "purchase cost, purchase price, purchase rate, purchases unit price, buy price, buying price,"
    "supply price, average cost, avg cost, standard cost, valuation rate, einkaufspreis, costo"
)
TAX_RATE = (
    "tax rate, tax, tax percent, tax percentage, vat rate, vat, gst rate, gst, sales tax rate,"
    "sales tax, sales taxes, customer taxes, tax name, mwst, iva, tva"
)
REORDER_LEVEL = (
    "reorder level, reorder point, reorder at, reorder pt, low stock, low stock amount,"
    "low stock alert, stock alert count, minimum stock, min stock, minimum quantity, min qty"
)
VALID_FROM = "valid from, effective from, effective date, start date, starts, from date, from, date"
QUANTITY = (
    "quantity, qty, opening stock, opening quantity, quantity on hand, qty on hand, on hand,"
    "stock on hand, in stock, units in stock, stock quantity, stock level, stock, current quantity,"
    "variant inventory qty, inventory quantity, inventory, counted quantity, count, bestand,"
    "cantidad"
)
