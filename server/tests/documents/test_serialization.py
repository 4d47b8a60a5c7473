from tests.support.factories import (
    cancel_document,
    create_cash_sale_draft,
    create_member,
    create_stocked_product,
    post_draft,
    post_return,
    post_sale,
)


def test_posted_document_names_the_member_who_posted_it(admin):
    draft = create_cash_sale_draft(admin, create_stocked_product(admin))

    sale = post_draft(create_member(admin, "manager", displayName="Jonas Berg"), draft)

    assert sale["postedByName"] == "Jonas Berg"


def test_cancelled_document_names_the_member_who_cancelled_it(admin):
    sale = post_sale(admin, create_stocked_product(admin))

    cancelled_sale = cancel_document(
        create_member(admin, "manager", displayName="Jonas Berg"), sale
    )

    assert cancelled_sale["cancelledByName"] == "Jonas Berg"


def test_returned_total_excludes_cancelled_returns(admin):
    sale = post_sale(admin, create_stocked_product(admin), "3", fixedDiscount="10.00")
    first_return = post_return(admin, sale)
    post_return(admin, sale)
    cancel_document(admin, first_return)

    line = admin.get(f"/documents/{sale['id']}")["lines"][0]

    assert (line["returnedQuantity"], line["returnedTotal"]) == ("1.000", "6.66")
