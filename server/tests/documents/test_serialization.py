from tests.support.factories import (
    build_line,
    build_tender,
    cancel_document,
    create_draft,
    create_member,
    create_stocked_product,
    post_return,
    post_sale,
)


def create_named_manager(admin, display_name):
    manager = create_member(admin, "manager")
    admin.patch(f"/members/{manager.login['member']['id']}", displayName=display_name)
    return manager


def test_posted_document_names_the_member_who_posted_it(admin):
    lines = [build_line(create_stocked_product(admin))]
    draft = create_draft(admin, "sale", lines=lines, tenders=[build_tender("10.00")])

    sale = create_named_manager(admin, "Jonas Berg").post(f"/documents/{draft['id']}/post")

    assert sale["postedByName"] == "Jonas Berg"


def test_cancelled_document_names_the_member_who_cancelled_it(admin):
    sale = post_sale(admin, create_stocked_product(admin))

    cancelled_sale = cancel_document(create_named_manager(admin, "Jonas Berg"), sale)

    assert cancelled_sale["cancelledByName"] == "Jonas Berg"


def test_returned_total_excludes_cancelled_returns(admin):
    sale = post_sale(admin, create_stocked_product(admin), "3", fixedDiscount="10.00")
    first_return = post_return(admin, sale)
    post_return(admin, sale)
    cancel_document(admin, first_return)

    line = admin.get(f"/documents/{sale['id']}")["lines"][0]

    assert (line["returnedQuantity"], line["returnedTotal"]) == ("1.000", "6.66")
